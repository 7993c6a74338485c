import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const usePortalStore = create<{ layers: ReadonlyMap<string, ReactNode> }>(() => ({
  layers: new Map(),
}));

function setLayer(id: string, content: ReactNode): void {
  usePortalStore.setState(({ layers }) => ({ layers: new Map(layers).set(id, content) }));
}

function removeLayer(id: string): void {
  const layers = new Map(usePortalStore.getState().layers);
  layers.delete(id);
  usePortalStore.setState({ layers });
}

/**
 * Renders `children` in PortalHost, above the navigator and outside its context. They arrive one
 * commit late, so a TextInput's state must live among them, or the native field reverts each key.
 *
 * React Native's Modal is a view controller on iOS, which refuses to present another (a dialog, a
 * picker, the share sheet) while it is open or closing, and it covers toasts on both platforms.
 */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  useLayoutEffect(() => setLayer(id, children), [id, children]);
  useLayoutEffect(() => () => removeLayer(id), [id]);
  return null;
}

/** Stacks every Portal's content over `children`. Screen readers reach only the top layer. */
export function PortalHost({ children }: { children: ReactNode }) {
  const layers = usePortalStore((state) => state.layers);

  return (
    <>
      <View aria-hidden={layers.size > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </>
  );
}
