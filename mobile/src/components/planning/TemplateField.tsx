import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useTemplates } from '@/hooks/useTemplates';

import { TemplateCards } from './TemplateCards';

interface TemplateFieldProps {
  value: string | null | undefined;
  onChange: (templateId: string | null) => void;
}

/** An optional template. The form stays usable when the templates cannot be loaded. */
export function TemplateField({ value, onChange }: TemplateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: templates, isPending, refetch } = useTemplates();

  return (
    <Field label={t('planning.templates.label')}>
      {templates && (
        <TemplateCards templates={templates} value={value} onChange={onChange} isOptional />
      )}
      {isPending && <SkeletonList cardCount={2} lineCount={2} />}
      {!templates && !isPending && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('planning.templates.loadFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
        />
      )}
    </Field>
  );
}
