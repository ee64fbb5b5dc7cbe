import { getSeoulDateKey, MINUTE_MS } from '@dangol/domain';
import { showToast } from '../../components/common';
import { useSellerAction } from '../useSellerAction';
import { useServices } from '../useServices';
import { useLanguage, useStrings } from '../useStrings';

const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface CourierExport {
  shareCourierSheet: () => Promise<void>;
  isExporting: boolean;
}

export function useCourierExport(broadcastId: string | null): CourierExport {
  const { shareFile, sellerClient } = useServices();
  const { common, orders } = useStrings();
  const language = useLanguage();
  const exportRequest = useSellerAction('exportCourierSheet', { timeoutMs: MINUTE_MS });

  async function shareCourierSheet(): Promise<void> {
    const result = await exportRequest.run({ broadcastId, language });
    if (!result.isSuccess) return;
    const { contentBase64, orderCount, parcelCount } = result.output;
    const fileName = `${orders.courierFileName}-${getSeoulDateKey(sellerClient.getServerNowMs())}.xlsx`;
    await shareFile({ fileName, contentType: XLSX_CONTENT_TYPE, contentBase64 }).then(
      () => showToast(orders.courierSheetReady(orderCount, parcelCount)),
      () => showToast(common.errors.unknown, 'error'),
    );
  }

  return { shareCourierSheet, isExporting: exportRequest.isPending };
}
