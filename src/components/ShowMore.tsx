import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';

interface Props<Item> {
  items: readonly Item[];
  /** How many show at first, and how many each tap adds. */
  step: number;
  children: (item: Item) => ReactElement;
}

/** A list inside a scrolling page, which is usually short and may be very long. */
export default function ShowMore<Item>({ items, step, children }: Props<Item>) {
  const { t } = useTranslation();
  const [count, setCount] = useState(step);
  const hidden = items.length - count;
  return (
    <>
      {items.slice(0, count).map(children)}
      {hidden > 0 && (
        <Button label={t('common.showMore', { hidden })} onPress={() => setCount(count + step)} />
      )}
    </>
  );
}
