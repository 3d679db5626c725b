import { View } from 'react-native';
import { layout } from '../theme/metrics';
import AppText from './AppText';
import Glyph from './Glyph';
import { useAnnouncement } from './useAnnouncement';

export default function FieldError({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <View style={layout.row}>
      <Glyph name="exclamation-circle" size={13} ink="error" />
      <AppText role="alert" variant="detail" ink="error" style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}
