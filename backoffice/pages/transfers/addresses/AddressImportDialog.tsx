import { useMutation } from '@tanstack/react-query';
import { FileUp } from 'lucide-react';
import type { ChangeEvent } from 'react';
import { toast } from 'sonner';
import { NETWORK_NAMES } from '../../../../domain/reference/networkNames';
import type { Network } from '../../../../domain/reference/types';
import { parseAddressList } from '../../../../domain/transfers/parseAddressList';
import { Button } from '../../../components/Button';
import { Dialog, DialogActions } from '../../../components/dialogs/Dialog';
import { Stack } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import { MutedText } from '../../../components/TextValues';
import { useStaffAction } from '../../../hooks/useStaffAction';
import styles from './AddressImportDialog.module.css';
import { AddressListPreview } from './AddressListPreview';

/** Unlike `File.text`, FileReader decodes the UTF-16 that Excel can save. */
function readFileText(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
}

interface AddressImportDialogProps {
  symbol: string;
  network: Network;
  onClose(): void;
}

export function AddressImportDialog({
  symbol,
  network,
  onClose,
}: AddressImportDialogProps) {
  const action = useStaffAction('importPoolAddresses');
  const parsing = useMutation({
    mutationFn: async (file: File) =>
      parseAddressList(network, await readFileText(file)),
  });
  const list = parsing.data;
  const addresses = list?.errors.length === 0 ? list.addresses : [];

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>) {
    const [file] = target.files ?? [];
    if (file) {
      action.reset();
      parsing.mutate(file);
    }
    // Choosing the same file again, after a correction, must fire a change.
    target.value = '';
  }

  function importAddresses() {
    action.mutate(
      { symbol, addresses },
      {
        onSuccess({ importedCount, knownCount }) {
          toast.success(
            `${importedCount} imported, ${knownCount} already known`,
          );
          onClose();
        },
      },
    );
  }

  return (
    <Dialog
      title={`Import ${NETWORK_NAMES[network]} addresses`}
      description="Use the cold wallet’s export. Only its addresses are uploaded."
      onClose={onClose}
    >
      <Stack>
        <div className={styles.fileArea}>
          <FileUp size={22} />
          <strong>{parsing.variables?.name ?? 'Choose or drop a file'}</strong>
          <MutedText>Text or CSV, with one address on each line</MutedText>
          <input
            type="file"
            aria-label="Address file"
            accept=".txt,.csv,.tsv"
            onChange={handleFileChange}
          />
        </div>
        {list && <AddressListPreview list={list} />}
        <ErrorNotice error={parsing.error ?? action.error} />
        <DialogActions>
          <Button onClick={onClose}>Cancel</Button>
          <Button
            variant="primary"
            disabled={addresses.length === 0}
            isLoading={action.isPending}
            onClick={importAddresses}
          >
            Import
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
