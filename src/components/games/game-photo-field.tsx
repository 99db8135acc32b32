import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Dices from 'lucide-react-native/icons/dices';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { GameCover } from '@/components/ui/game-cover';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { usePlatform } from '@/contexts/platform-context';
import { useTheme } from '@/contexts/theme-context';
import { useToast } from '@/contexts/toast-context';
import { usePhotoPick } from '@/hooks/use-photo-pick';
import type { GameFormValues } from '@/schemas/game-form';

const COVER_SIZE = 96;

interface GamePhotoFieldProps {
  form: UseFormReturn<GameFormValues>;
  /** Null for a new game, whose generated cover is not known yet. */
  gameId: string | null;
}

function CoverPreview({ form, gameId }: GamePhotoFieldProps): ReactElement {
  const { files } = usePlatform();
  const [name, photo] = useWatch({ control: form.control, name: ['name', 'photo'] });
  if (gameId === null && photo === null) {
    return (
      <View className="flex-1 items-center justify-center rounded-xl bg-secondary">
        <Icon icon={Dices} size={36} color="muted" />
      </View>
    );
  }
  return (
    <GameCover
      game={{ id: gameId ?? '', name, photoPath: null }}
      photoUri={photo ? files.getUri(photo) : undefined}
      size={COVER_SIZE}
    />
  );
}

function CameraDeniedBanner(): ReactElement {
  const { openSettings } = usePlatform();
  const { showError } = useToast();
  return (
    <Banner
      tone="error"
      icon={CameraOff}
      title="Camera access is off"
      message="Boxlid needs it only to photograph the box, and the photo stays on this device. Allow it in Settings, or choose a photo from your library."
    >
      <Button
        label="Open Settings"
        variant="outline"
        size="compact"
        onPress={() => openSettings().catch(showError)}
      />
    </Banner>
  );
}

export function GamePhotoField({ form, gameId }: GamePhotoFieldProps): ReactElement {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name: 'photo' });
  const { pickPhoto, removePhoto, isPicking, isCameraDenied } = usePhotoPick(form, gameId);
  const buttonProps = {
    variant: 'tinted',
    size: 'compact',
    className: 'px-2',
    disabled: isPicking,
  } as const;
  return (
    <View className="gap-2">
      <Card className="flex-row items-center gap-3 p-3">
        <View style={{ width: COVER_SIZE, height: COVER_SIZE }}>
          <CoverPreview form={form} gameId={gameId} />
          {isPicking && (
            <View className="absolute inset-0 justify-center rounded-xl bg-scrim">
              <ActivityIndicator aria-label="Preparing the photo" color={colors.white} />
            </View>
          )}
        </View>
        <View className="flex-1 gap-2">
          <Button
            {...buttonProps}
            label="Take photo"
            icon={Camera}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            {...buttonProps}
            label="Choose photo"
            icon={Images}
            onPress={() => pickPhoto('library')}
          />
        </View>
        {field.value && !isPicking && (
          <Touchable
            aria-label="Remove photo"
            className="absolute left-0 top-0 items-center justify-center"
            onPress={removePhoto}
          >
            <View className="rounded-full border-2 border-card bg-foreground p-1">
              <Icon icon={X} size={16} color="background" />
            </View>
          </Touchable>
        )}
      </Card>
      <FieldMessage message={fieldState.error?.message} />
      {isCameraDenied && <CameraDeniedBanner />}
    </View>
  );
}
