import type { ReactNode } from 'react';
import { createRoot, type Root } from 'react-dom/client';

export function renderIntoElement(elementId: string, content: ReactNode): Root {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`The page has no element with id ${elementId}`);
  }
  const root = createRoot(element);
  root.render(content);
  return root;
}
