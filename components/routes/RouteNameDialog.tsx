import { Dialog } from '@/components/ui/Dialog';
import { useRouteNameForm } from '@/hooks/useRouteNameForm';

import { RouteNameField } from './RouteNameField';

interface RouteNameDialogProps {
  title: string;
  initialName?: string;
  /** Receives the trimmed name. The dialog shows a spinner until a returned promise settles. */
  onSave: (name: string) => unknown;
  onCancel: () => void;
}

export function RouteNameDialog({ title, initialName = '', onSave, onCancel }: RouteNameDialogProps) {
  const form = useRouteNameForm(initialName, onSave);

  return (
    <Dialog title={title} confirmLabel="Save" isBusy={form.isSaving} onConfirm={form.submitForm} onCancel={onCancel}>
      <RouteNameField form={form} autoFocus submitBehavior="submit" onSubmitEditing={form.submitForm} />
    </Dialog>
  );
}
