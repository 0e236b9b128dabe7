import { useEffect } from 'react';

/** Exposes the props of a mounted fake component to the controls of its fake. */
export function createPropsProbe<Props>(componentName: string) {
  let mountedProps: Props | null = null;
  return {
    useProbe(props: Props): void {
      useEffect(() => {
        mountedProps = props;
        return () => {
          mountedProps = null;
        };
      });
    },
    getProps: () => mountedProps,
    requireProps(): Props {
      if (!mountedProps) {
        throw new Error(`${componentName} is not mounted`);
      }
      return mountedProps;
    },
  };
}
