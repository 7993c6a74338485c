import { ScrollView, StyleSheet, Text, View } from 'react-native';

import type { ConfirmationRequest } from '@/lib/core/confirmation';

import { Button } from '../buttons/Button';
import { TintedIcon } from '../display/TintedIcon';
import { Overlay } from './Overlay';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  respond,
}: ConfirmationRequest) {
  return (
    <Overlay label={title} role="alertdialog" onClose={() => respond(false)}>
      <View
        className="flex-1 items-center justify-center px-6 py-16"
        style={styles.touchTransparent}
      >
        <View className="w-full max-w-sm shrink rounded-2xl bg-surface">
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6">
            <View className="mb-3 items-center gap-2">
              <TintedIcon
                name={isDestructive ? 'warning' : 'information-circle'}
                tone={isDestructive ? 'danger' : 'info'}
                size={56}
              />
              <Text role="heading" className="mt-1 text-center text-lg font-bold text-foreground">
                {title}
              </Text>
              <Text className="max-w-full text-center text-base text-muted">{message}</Text>
            </View>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => respond(true)}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="neutral" onPress={() => respond(false)} />
            )}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ touchTransparent: { pointerEvents: 'box-none' } });
