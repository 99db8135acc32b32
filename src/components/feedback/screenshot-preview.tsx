import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows the whole image, uncropped, because all of it will be sent. */
export function ScreenshotPreview({ uri, index }: { uri: string; index: number }): ReactElement {
  return (
    <View className="w-full overflow-hidden rounded-xl bg-secondary" style={{ aspectRatio: 0.6 }}>
      <Image
        accessible
        source={{ uri }}
        accessibilityLabel={`Screenshot ${index + 1}`}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
