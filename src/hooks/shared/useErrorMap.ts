import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { FieldIssue } from '../../modules/forms/issues';

/** The `error` option of a zod parse: words each `FieldIssue` in the interface language. */
export function useErrorMap(): z.core.$ZodErrorMap {
  const { t } = useTranslation();
  return useCallback(
    issue => {
      if (issue.code !== 'custom') {
        return undefined;
      }
      const { reason, values } = issue.params as FieldIssue;
      const key: ParseKeys = `validation.${reason}`;
      return t(key, { defaultValue: reason, ...values });
    },
    [t],
  );
}
