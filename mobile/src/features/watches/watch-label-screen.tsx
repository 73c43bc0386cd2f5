import { MAX_WATCH_LABEL_LENGTH } from '@classroom/domain/limits';
import { watchLabelSchema } from '@classroom/domain/names';
import type { Watch } from '@classroom/domain/snapshot';
import { revalidateLogic, useField, useForm } from '@tanstack/react-form';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { useRosterCommands } from '../../services/account-context';
import { FormTextField } from '../../ui/form-text-field';
import { PageHeading } from '../../ui/page-heading';
import { Screen } from '../../ui/screen';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { ModalHeader } from '../navigation/modal-header';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { useRouteWatch } from '../navigation/use-route-rows';
import { DuplicateLabelNote } from './duplicate-label-note';

const labelFormSchema = z.object({ label: watchLabelSchema });

export function WatchLabelScreen(): ReactNode {
  const watch = useRouteWatch();
  return watch ? <WatchLabelEditor watch={watch} /> : <MissingRowScreen rowKind="watch" />;
}

function WatchLabelEditor({ watch }: { watch: Watch }): ReactNode {
  const { updateWatchLabel } = useRosterCommands();
  const [initialLabel] = useState(watch.label ?? '');
  const form = useForm({
    defaultValues: { label: initialLabel },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: labelFormSchema },
    onSubmit: ({ value }): void =>
      finishEditing(() => {
        const { label } = labelFormSchema.parse(value);
        if (label !== initialLabel) updateWatchLabel(watch.id, label);
        router.back();
      }),
  });
  const labelField = useField({ form, name: 'label' });
  const { finishEditing } = useDiscardGuard({
    hasUnsavedEdits: labelField.state.value !== initialLabel,
  });
  const handleSave = (): void => void form.handleSubmit();

  return (
    <Screen>
      <ModalHeader closeLabel="Cancel" action={{ label: 'Save', onPress: handleSave }} />
      <PageHeading title={watch.shortId} subtitle="Match the label to a sticker on the watch." />
      <FormTextField
        field={labelField}
        label="Label"
        characterLimit={MAX_WATCH_LABEL_LENGTH}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={handleSave}
      />
      <DuplicateLabelNote watchId={watch.id} label={labelField.state.value} />
    </Screen>
  );
}
