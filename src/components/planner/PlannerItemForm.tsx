import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { IconButton } from '@/components/shared/buttons/IconButton';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { useCloseScreen } from '@/components/shared/layout/useCloseScreen';
import { requestConfirmation } from '@/lib/core/confirmation';
import { useIsOnline } from '@/lib/core/network';
import { useDeleteItemMutation } from '@/lib/features/planner/mutations';

interface PlannerItemFormProps<Values extends FieldValues, Output> {
  itemType: 'task' | 'goal';
  /** Undefined for a new item. */
  itemId: string | undefined;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  children: ReactNode;
}

/** The screen around a task's or a goal's fields, with Save and Delete. */
export function PlannerItemForm<Values extends FieldValues, Output>({
  itemType,
  itemId,
  form,
  onSave,
  children,
}: PlannerItemFormProps<Values, Output>) {
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteItemMutation(itemType, closeScreen);

  async function saveItem(values: Output): Promise<void> {
    await onSave(values);
    closeScreen();
  }

  async function deleteItem(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${itemType}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <FormScreen
      title={`${itemId ? 'Edit' : 'New'} ${itemType}`}
      form={form}
      submitLabel="Save"
      onSubmit={saveItem}
      isSubmitDisabled={deleteMutation.isPending}
      shouldConfirmDiscard={!deleteMutation.isPending}
      actions={
        itemId !== undefined && (
          <IconButton
            label={`Delete ${itemType}`}
            icon="trash-outline"
            color="danger"
            disabled={!isOnline || deleteMutation.isPending}
            onPress={() => void deleteItem(itemId)}
          />
        )
      }
    >
      {children}
    </FormScreen>
  );
}
