import { TextButton } from '@/components/shared/buttons/TextButton';
import { useOpenExternalLink } from '@/lib/core/externalLink';

export function JobPostingLink({ jobUrl }: { jobUrl: string }) {
  const openLink = useOpenExternalLink();

  return (
    <TextButton
      role="link"
      label="View job posting"
      icon="open-outline"
      onPress={() => openLink(jobUrl)}
      className="-my-2.5 self-start"
    />
  );
}
