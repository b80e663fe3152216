import { createContext, useContext } from 'react';

import type { Container, Token } from './container';

export const ContainerContext = createContext<Container | null>(null);

export function useService<Service>(token: Token<Service>): Service {
  const container = useContext(ContainerContext);
  if (!container) {
    throw new Error(`useService(${token.description}) was called outside ContainerContext`);
  }
  return container.resolve(token);
}
