import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/localization';
import type { Definition } from '@/types/policy';
import { openDefinition } from './links';

interface ProblemNoticeProps {
  serverId: string;
  title: string;
  body?: string | null;
  missing?: Definition;
}

/** A problem in the policy, with the way to its fix when that is to define something. */
export function ProblemNotice({ serverId, title, body, missing }: ProblemNoticeProps): ReactElement {
  return (
    <Notice tone="danger" title={title} body={body}>
      {missing && (
        <LinkButton
          icon="add"
          label={t.policy.define(missing.name)}
          onPress={() => openDefinition(serverId, missing)}
        />
      )}
    </Notice>
  );
}
