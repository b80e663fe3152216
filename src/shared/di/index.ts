export { combineSubscriptions, Container, createToken, type Token, type Unsubscribe } from './container';
export { ContainerContext, useService } from './useService';
