import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '@/contexts/platform-context';
import type { Game } from '@/schemas/game';
import { getArtwork, getInitial, MUTED_COVER_COLOR } from '@/theme/artwork';

import { mergeClasses } from './class-names';
import { CoverArt } from './cover-art';
import { Text } from './text';

export type CoverGame = Pick<Game, 'id' | 'name' | 'photoPath'>;

interface GameCoverProps {
  game: CoverGame;
  /** The height, and also the width unless `fillsWidth` is set. */
  size: number;
  fillsWidth?: boolean;
  /** Shown in place of the game's stored photo, for one that is not saved yet. */
  photoUri?: string;
  /** Draws a grey cover without the photo, for a voided play. */
  isMuted?: boolean;
  className?: string;
}

/** The generated cover lies under the photo, so a missing photo file leaves no blank. */
export function GameCover({
  game,
  size,
  fillsWidth,
  photoUri,
  isMuted,
  className,
}: GameCoverProps): ReactElement {
  const { files } = usePlatform();
  const uri =
    photoUri ?? (game.photoPath && files.getUri({ directory: 'photos', name: game.photoPath }));
  const { color, pattern } = getArtwork(game.id);
  return (
    <View
      aria-hidden
      className={mergeClasses('items-center justify-center overflow-hidden rounded-xl', className)}
      style={{ height: size, width: fillsWidth ? '100%' : size }}
    >
      <CoverArt color={isMuted ? MUTED_COVER_COLOR : color} pattern={pattern} />
      <Text
        variant="unsized"
        font="display"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.46, marginTop: -size * 0.05 }}
      >
        {getInitial(game.name)}
      </Text>
      {uri && !isMuted ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          alt=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
