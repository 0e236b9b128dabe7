import { Banner } from 'components/Banner';

import type { BillingNotice } from './billingNotice';
import { useNoticeContent } from './useNoticeContent';

export function NoticeBanner({ notice }: { notice: BillingNotice }) {
  return <Banner {...useNoticeContent(notice)} />;
}
