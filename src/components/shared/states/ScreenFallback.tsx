import { ScreenLayout } from '../layout/ScreenLayout';
import { QueryFallback, type QueryProgress } from './QueryFallback';

/** Replaces a screen, such as an edit form, that cannot render before `query` has data. */
export function ScreenFallback({ title, query }: { title: string; query: QueryProgress }) {
  return (
    <ScreenLayout title={title}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}
