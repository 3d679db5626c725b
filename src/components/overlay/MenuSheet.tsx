import AppText from '../AppText';
import MenuRow, { type MenuRowProps } from '../MenuRow';
import { useLayer } from './overlayContext';
import Sheet from './Sheet';

interface Props {
  title: string;
  items: readonly MenuRowProps[];
  footnote?: string;
}

/** A short list of actions. Choosing one closes the sheet. */
export default function MenuSheet({ title, items, footnote }: Props) {
  const { close } = useLayer();
  return (
    <Sheet title={title}>
      {items.map((item, index) => (
        <MenuRow
          key={index}
          {...item}
          onPress={() => {
            close();
            item.onPress();
          }}
        />
      ))}
      {footnote !== undefined && (
        <AppText variant="detail" ink="muted">
          {footnote}
        </AppText>
      )}
    </Sheet>
  );
}
