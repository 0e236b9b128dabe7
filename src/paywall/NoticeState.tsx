import { StateView } from 'components/StateView';

import type { BillingNotice } from './billingNotice';
import { useNoticeContent } from './useNoticeContent';

export function NoticeState({ notice }: { notice: BillingNotice }) {
  return <StateView {...useNoticeContent(notice)} tone="primary" />;
}
