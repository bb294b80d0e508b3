import { useState } from 'react';
import { PolicyRefused } from '@/services/headscale/policyCalls';
import { PolicyConflict, type PolicyBase } from '@/services/policy/save';
import type { StoredPolicy } from '@/types/policy';
import { announceSuccess, buzz } from '@/stores/device/feedback';
import { uploadPolicy } from './usePolicy';
import { rebaseDraft } from './usePolicyDraft';
import { useWrite, type Write } from '@/hooks/changes/useWrite';

interface Upload {
  base: PolicyBase;
  /** Gives the text to upload, from the text of `base`. */
  edit: (text: string) => string;
  successMessage: string;
  onSaved?: () => void;
}

export interface PolicyUpload extends Omit<Write, 'run'> {
  upload: (upload: Upload) => Promise<boolean>;
  /** An upload that stopped because the server's policy had changed, and what it holds now. */
  conflict: { upload: Upload; text: string; current: StoredPolicy } | null;
  overwrite: () => void;
  dismissConflict: () => void;
}

export function usePolicyUpload(): PolicyUpload {
  const { run, ...write } = useWrite();
  const [conflict, setConflict] = useState<PolicyUpload['conflict']>(null);

  const upload = (request: Upload): Promise<boolean> =>
    run(async (server) => {
      const text = request.edit(request.base.text);
      const error = await uploadPolicy(server, request.base, text).catch((failure: Error) => failure);
      if (error instanceof PolicyConflict) {
        setConflict({ upload: request, text, current: error.current });
        return buzz('failure');
      }
      if (error instanceof PolicyRefused) rebaseDraft(server.id, error.inForce);
      // A refused overwrite leaves the conflict open, to show why.
      if (error) throw error;
      setConflict(null);
      request.onSaved?.();
      announceSuccess(request.successMessage);
    });

  return {
    ...write,
    upload,
    conflict,
    // Only the version that the admin was told of is overwritten; a newer one asks again.
    overwrite: () =>
      conflict && void upload({ ...conflict.upload, base: conflict.current, edit: () => conflict.text }),
    dismissConflict: () => setConflict(null),
  };
}
