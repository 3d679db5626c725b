import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../theme/metrics';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';
import TextBox from './TextBox';

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export default function SearchBox({ label, query, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <TextBox
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.box}
      />
      <View style={styles.lens}>
        <Glyph name="search" size={15} ink="muted" />
      </View>
      {query !== '' && (
        <View style={styles.clear}>
          <GlyphButton glyph="times" label={t('search.clear')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'center' },
  box: { paddingLeft: 38, paddingRight: TOUCH_TARGET },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
