import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import GlyphButton from '../../components/GlyphButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useStack } from '../../navigation/routes';

export default function TabScreen({ title, children }: { title: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  const stack = useStack();
  const header = (
    <ScreenHeader title={title}>
      <GlyphButton glyph="cog" label={t('settings.title')} onPress={() => stack.navigate('Settings')} />
    </ScreenHeader>
  );
  return (
    <Screen kind="tab" header={header}>
      {children}
    </Screen>
  );
}
