import type { Schema } from '@/lib/api/types';

export type DocumentKind = Schema<'DocumentKind'>;

export const DOCUMENT_KINDS = {
  resume: { label: 'Resume', pluralLabel: 'Resumes', icon: 'document-text-outline' },
  cover_letter: { label: 'Cover letter', pluralLabel: 'Cover letters', icon: 'mail-outline' },
  profile: { label: 'Profile rewrite', pluralLabel: 'Profile rewrites', icon: 'person-outline' },
} as const satisfies Record<DocumentKind, object>;

export const DOCUMENT_KIND_VALUES = Object.keys(DOCUMENT_KINDS) as DocumentKind[];
