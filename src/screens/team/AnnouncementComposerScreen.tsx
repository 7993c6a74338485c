import { zodResolver } from '@hookform/resolvers/zod';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Text, View } from 'react-native';

import { AnnouncementPreview } from '@/components/announcements/AnnouncementPreview';
import { DateField } from '@/components/shared/forms/DateField';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { TextField } from '@/components/shared/forms/TextField';
import { useCloseScreen } from '@/components/shared/layout/useCloseScreen';
import { showSuccessToast } from '@/lib/core/toast';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { useDeviceServices } from '@/lib/device';
import {
  announcementFormSchema,
  countCharacters,
  createAnnouncementDefaults,
  getDefaultEndDate,
  MAX_ANNOUNCEMENT_LENGTH,
} from '@/lib/features/announcements/form';
import { useCreateAnnouncementMutation } from '@/lib/features/announcements/queries';

export function AnnouncementComposerScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const now = useCurrentTime();
  // A retry after a lost response repeats the id, so it posts no second announcement.
  const [id] = useState(useDeviceServices().generateUuid);
  const createMutation = useCreateAnnouncementMutation();
  const form = useForm({
    resolver: zodResolver(announcementFormSchema),
    defaultValues: createAnnouncementDefaults(),
  });
  const [isEndDateChosen, setIsEndDateChosen] = useState(false);
  const text = useWatch({ control: form.control, name: 'text' });
  const characterCount = countCharacters(text);

  return (
    <FormScreen
      title="New announcement"
      form={form}
      submitLabel="Post announcement"
      onSubmit={async (body) => {
        const { state } = await createMutation.mutateAsync({ id, ...body });
        showSuccessToast(state === 'scheduled' ? 'Announcement scheduled' : 'Announcement posted');
        closeScreen();
      }}
    >
      <View className="gap-1.5">
        <TextField
          control={form.control}
          name="text"
          label="Text"
          placeholder="What should everyone know?"
          multiline
          autoFocus
        />
        <Text
          className={clsx(
            'text-right text-sm',
            characterCount > MAX_ANNOUNCEMENT_LENGTH ? 'font-bold text-danger' : 'text-muted',
          )}
        >
          {characterCount} of {MAX_ANNOUNCEMENT_LENGTH}
        </Text>
      </View>
      <AnnouncementPreview text={text} />
      <DateField
        control={form.control}
        name="startsAt"
        label="Start date"
        mode="datetime"
        placeholder="Now"
        hint="Everyone gets a notification when it starts."
        minimumDate={now}
        isClearable
        onChange={(startsAt) => {
          if (!isEndDateChosen) form.setValue('endDate', getDefaultEndDate(startsAt));
        }}
      />
      <DateField
        control={form.control}
        name="endDate"
        label="End date"
        onChange={() => setIsEndDateChosen(true)}
        hint="It shows until the end of this day."
        minimumDate={now}
      />
    </FormScreen>
  );
}
