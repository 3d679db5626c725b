import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function NoMatches() {
  const { t } = useTranslation();
  return <EmptyState glyph="search" title={t('search.none')} hint={t('search.noneHint')} />;
}
