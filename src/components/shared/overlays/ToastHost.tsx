import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '../display/Icon';
import { useAnnouncedText } from '../display/useAnnouncedText';

// Clears the header, so that a toast never covers the back button.
const TOP_OFFSET = 68;

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  useAnnouncedText(isVisible ? text1 : undefined);

  return (
    <View
      aria-hidden={!isVisible}
      className="max-w-[92%] flex-row items-center gap-2 rounded-2xl border border-border bg-surface px-4 py-3 shadow-md"
    >
      {type === 'error' ? (
        <Icon name="alert-circle" color="danger" />
      ) : (
        <Icon name="checkmark-circle" color="success" />
      )}
      <Text className="shrink text-sm font-medium text-foreground">{text1}</Text>
    </View>
  );
}
