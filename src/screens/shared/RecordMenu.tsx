import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import GlyphButton from '../../components/GlyphButton';
import type { MenuRowProps } from '../../components/MenuRow';
import MenuSheet from '../../components/overlay/MenuSheet';
import { useOverlay } from '../../components/overlay/overlayContext';

interface Props {
  name: string;
  actions?: MenuRowProps[];
  /** The dialog that Delete opens. */
  deletion: ReactElement;
  /** What the live session uses cannot be deleted. */
  isLive?: boolean;
}

/** A record's "…" button: its actions, with Delete last. */
export default function RecordMenu({ name, actions = [], deletion, isLive }: Props) {
  const { t } = useTranslation();
  const show = useOverlay();
  const remove: MenuRowProps = {
    glyph: 'trash-alt',
    label: t('common.delete'),
    danger: true,
    disabled: isLive,
    onPress: () => show(deletion),
  };
  const menu = (
    <MenuSheet
      title={name}
      items={[...actions, remove]}
      footnote={isLive ? t('common.inLiveSession') : undefined}
    />
  );
  return (
    <GlyphButton glyph="ellipsis-h" label={t('common.actionsFor', { name })} onPress={() => show(menu)} />
  );
}
