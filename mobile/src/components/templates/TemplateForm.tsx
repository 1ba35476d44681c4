import { MAX_NAME_LENGTH, type FlowTemplate } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/admin/DeleteButton';
import { FormFooter } from '@/components/ui/FormFooter';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAdminSave } from '@/hooks/useAdminSave';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppServices } from '@/hooks/useAppServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { getDuplicateNameFailure } from '@/lib/refusals';
import { templateFormSchema, type TemplateFormValues } from '@/lib/templateForm';

import { StepList } from './StepList';

/** A whole screen that edits `template`, or creates one without it. */
export function TemplateForm({ template }: { template?: FlowTemplate }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const completeSave = useAdminSave();
  const form = useAppForm(templateFormSchema, {
    name: template?.name ?? '',
    steps: template?.steps ?? [],
  });
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);

  async function saveTemplate(values: TemplateFormValues): Promise<void> {
    const request = template
      ? api.templates.updateTemplate(template.id, values)
      : api.templates.createTemplate(values);

    await completeSave(request, t('templates.saved'));
    closeScreen();
  }

  const submission = useFormSubmission(form, saveTemplate, (error) =>
    getDuplicateNameFailure(t, error),
  );

  return (
    <Screen
      header={<ScreenHeader isForm title={t(template ? 'templates.edit' : 'templates.new')} />}
      footer={<FormFooter label={t('templates.save')} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('templates.name')}
        placeholder={t('templates.namePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <StepList control={form.control} />
      {template && (
        <DeleteButton
          label={t('templates.delete')}
          name={template.name}
          message={t('templates.deleteMessage')}
          onDelete={() => api.templates.deleteTemplate(template.id)}
          onDeleted={closeScreen}
        />
      )}
    </Screen>
  );
}
