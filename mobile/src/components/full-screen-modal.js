import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { layout } from '@/design/layout';
import { UnderTabBar } from '@/navigation/bottom-clearance';

/** Covers everything while it is mounted: a step of a screen that needs no address of its own. */
export function FullScreenModal({ label, onClose, children }) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider style={layout.window}>
        <View style={layout.page}>
          <UnderTabBar value={false}>{children}</UnderTabBar>
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}
