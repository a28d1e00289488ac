import { useState } from 'react';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp, useAppStore } from '@/hooks/useApp';
import type { Upload } from '@/state/charts/uploadStore';

import { UPLOAD_STATUS_LABELS, type UploadStatus, useUploadStatus } from '../useUploadStatus';
import { SendConsentSheet } from './SendConsentSheet';

const STATUS_DETAILS: Record<UploadStatus, { icon: IconName; message: string }> = {
  sending: { icon: 'cloud-upload-outline', message: 'You can keep using the app.' },
  queued: { icon: 'time-outline', message: 'We’ll keep trying whenever you’re online.' },
  sent: { icon: 'checkmark', message: 'Thank you. This helps Starwend match more photos.' },
  notSent: { icon: 'alert', message: 'It didn’t go through. Your photo is still here.' },
};

function UploadStatusRow({ upload, status }: { upload: Upload; status: UploadStatus }) {
  const { saveUpload, removeUpload } = useApp().stores.uploads.getState();
  const { icon, message } = STATUS_DETAILS[status];
  const action =
    status === 'notSent'
      ? { label: 'Retry', onPress: () => saveUpload({ ...upload, status: 'queued' }) }
      : { label: 'Cancel', onPress: () => removeUpload(upload.chartId) };
  useAnnouncement(UPLOAD_STATUS_LABELS[status]);
  return (
    <RowGroup isAccented>
      <Row
        icon={icon}
        title={UPLOAD_STATUS_LABELS[status]}
        subtitle={
          status === 'queued' && !upload.allowsCellular
            ? 'We’ll keep trying whenever you’re on Wi-Fi.'
            : message
        }
        trailing={
          status !== 'sent' && (
            <Button {...action} aria-label={`${action.label} sending`} variant="secondary" size="pill" />
          )
        }
      />
    </RowGroup>
  );
}

/** "Send this photo" with its consent sheet and, once the user has agreed, the upload's status. */
export function SendPhotoControl({ chartId }: { chartId: string }) {
  const { recordUsage, stores } = useApp();
  const upload = useAppStore('uploads', ({ uploads }) =>
    uploads.find((candidate) => candidate.chartId === chartId),
  );
  const status = useUploadStatus(chartId);
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  function queueUpload(allowsCellular: boolean) {
    setIsAskingConsent(false);
    stores.uploads.getState().saveUpload({ chartId, status: 'queued', allowsCellular });
    recordUsage('charts.sendPhoto');
  }

  if (upload && status) return <UploadStatusRow upload={upload} status={status} />;
  return (
    <>
      <Button
        label="Send this photo"
        icon="paper-plane-outline"
        variant="secondary"
        onPress={() => setIsAskingConsent(true)}
      />
      {isAskingConsent && (
        <SendConsentSheet onAgree={queueUpload} onClose={() => setIsAskingConsent(false)} />
      )}
    </>
  );
}
