import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from './pagerProps';

export function Pager({ pages, page, onTurn }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(page);
  const showing = useRef(page);
  useEffect(() => {
    // An animated turn reports late, and would undo a second quick tap on Next.
    if (showing.current !== page) pager.current?.setPageWithoutAnimation(page);
    showing.current = page;
  }, [page]);
  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      keyboardDismissMode="on-drag"
      onPageSelected={({ nativeEvent: { position } }) => {
        if (position === showing.current) return;
        showing.current = position;
        onTurn(position);
      }}
      style={{ flex: 1 }}
    >
      {pages.map((content, index) => (
        <View key={index} collapsable={false} aria-hidden={index !== page}>
          {content}
        </View>
      ))}
    </PagerView>
  );
}
