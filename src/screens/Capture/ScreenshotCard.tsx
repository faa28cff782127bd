import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { Text, type TextColor } from '@/components/Text';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { Screenshot } from './use-screenshot-import';

const DESCRIPTIONS: Record<Screenshot['status'], { title: string; detail: string; color: TextColor }> = {
  reading: { title: 'Reading the text…', detail: 'The image stays on this phone.', color: 'foreground' },
  read: {
    title: 'Text read on this phone',
    detail: 'Check it and edit anything that’s off.',
    color: 'foreground',
  },
  noText: {
    title: 'No text found in this image.',
    detail: 'Try another, or paste the message.',
    color: 'warning',
  },
  unreadable: {
    title: 'Couldn’t read this image.',
    detail: 'Try another, or paste the message.',
    color: 'danger',
  },
};

interface ScreenshotCardProps {
  screenshot: Screenshot;
  onDismiss(): void;
}

export function ScreenshotCard({
  screenshot: { imageUri, status },
  onDismiss,
}: ScreenshotCardProps): ReactNode {
  const { title, detail, color } = DESCRIPTIONS[status];
  useAnnouncement(title);

  return (
    <Card className="flex-row items-center py-3 pl-3 pr-1">
      <View className="h-14 w-9 items-center justify-center overflow-hidden rounded-lg bg-surface-raised">
        <Icon name="image-outline" color="muted" size={18} />
        {/* The default cache policy would write another copy of the image to disk. */}
        <Image source={imageUri} cachePolicy="none" style={StyleSheet.absoluteFill} />
      </View>
      <View className="flex-1 pl-3">
        <Text variant="label" color={color} className="font-semibold">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      {status === 'reading' ? (
        <Spinner className="w-11" />
      ) : (
        <IconButton label="Remove screenshot" icon="close" onPress={onDismiss} />
      )}
    </Card>
  );
}
