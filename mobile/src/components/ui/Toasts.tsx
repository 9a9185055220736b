import { useDeferredValue, useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { toast, Toaster } from 'sonner-native';

import { RADII } from '@/design-system/shape';
import { FONTS } from '@/design-system/type';
import { useTheme } from '@/hooks/ui/useTheme';
import { notices, type PassingNotice } from '@/lib/notify';

import { Icon } from './Icon';

/** Clears the header, so that a toast never covers "Get help now". */
const BELOW_HEADER = 76;

/** Nothing until the first notice, which keeps the toast library out of start-up. */
export function Toasts(): ReactElement | null {
  const notice = useDeferredValue(useSyncExternalStore(notices.subscribe, notices.latest));
  return notice && <NoticeToaster notice={notice} />;
}

function NoticeToaster({ notice }: { notice: PassingNotice }): ReactElement {
  const theme = useTheme();
  useEffect(() => void toast(notice.message, { id: notice.message }), [notice]);
  return (
    <Toaster
      visibleToasts={1}
      offset={BELOW_HEADER}
      icons={{ info: <Icon name="information-circle-outline" /> }}
      toastOptions={{
        style: {
          backgroundColor: theme.card,
          borderColor: theme.edge,
          borderWidth: 2,
          borderRadius: RADII.button,
          boxShadow: `2px 2px 0px ${theme.edge}`,
        },
        titleStyle: { fontFamily: FONTS.body, fontWeight: '400', fontSize: 16, color: theme.ink },
      }}
    />
  );
}
