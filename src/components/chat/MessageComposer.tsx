import { useState } from 'react';
import { Text, TextInput, useWindowDimensions, View } from 'react-native';

import { FilePickerSheet } from '@/components/files/FilePickerSheet';
import { IconButton } from '@/components/shared/buttons/IconButton';
import { useBottomInset } from '@/components/shared/layout/useBottomInset';
import { useMessageDraft } from '@/lib/features/chat/useMessageDraft';
import { useThemeColors } from '@/theme/useThemeColors';

import { AttachedFileRow } from './AttachedFileRow';

// An empty field is one line high. With text, it grows by itself.
const FIELD_PADDING = 24;
const LINE_HEIGHT = 22;

export function MessageComposer({ conversationId }: { conversationId: string }) {
  const { text, setText, file, setFile, error, canSend, send } = useMessageDraft(conversationId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const colors = useThemeColors();
  const { fontScale } = useWindowDimensions();
  const bottomInset = useBottomInset();

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottomInset }}>
      {file && <AttachedFileRow file={file} onRemove={() => setFile(undefined)} />}
      {error !== undefined && (
        <Text role="alert" className="px-4 pt-2 text-sm text-danger">
          {error}
        </Text>
      )}
      <View className="flex-row items-end gap-1 py-3 pl-2 pr-3">
        <IconButton
          label="Attach a file"
          icon="attach"
          iconSize={28}
          color="muted"
          onPress={() => setIsPickerVisible(true)}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.secondary}
          value={text}
          onChangeText={setText}
          multiline
          style={text === '' && { height: FIELD_PADDING + LINE_HEIGHT * fontScale }}
          className="mr-1 max-h-32 min-h-11 flex-1 rounded-[22px] bg-subtle px-4 py-3 text-[16px] text-foreground"
        />
        <IconButton label="Send" icon="send" variant="filled" disabled={!canSend} onPress={send} />
      </View>
      <FilePickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onPick={setFile}
      />
    </View>
  );
}
