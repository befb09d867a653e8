import { useOverlays } from '../../context/overlays';
import { useServices } from '../../context/services';
import { t } from '../../i18n';
import type { ShareResult, ShareTarget, TextFile } from '../../native/files/types';
import { Button } from '../Button';
import { CancelButton, Sheet } from './Sheet';

/** Hands a file over, asking where to if saving and sharing differ on this device. */
export function useSendFile(): (file: TextFile) => Promise<ShareResult> {
  const { sharer } = useServices().device;
  const { showSheet, toast } = useOverlays();

  const askWhere = (name: string) =>
    showSheet<ShareTarget>((close) => (
      <Sheet title={name} body={t('preview.folderHint')}>
        <Button
          icon="save"
          label={t('preview.save')}
          testID="to-files"
          onPress={() => close('save')}
        />
        <Button
          kind="tonal"
          icon="share"
          label={t('preview.share')}
          testID="to-share"
          onPress={() => close('share')}
        />
        <CancelButton onPress={close} />
      </Sheet>
    ));

  return async (file) => {
    const to = sharer.savesSeparately ? await askWhere(file.name) : 'share';
    const result = to ? await sharer.sendText(file, to) : 'cancelled';
    if (result === 'saved') toast(t('preview.saved', { name: file.name }));
    return result;
  };
}
