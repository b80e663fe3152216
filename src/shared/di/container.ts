import { container as rootContainer, instanceCachingFactory } from 'tsyringe';

/** A tsyringe injection token that carries the type of its service. */
export type Token<Service> = symbol & { readonly serviceType?: Service };

export function createToken<Service>(name: string): Token<Service> {
  return Symbol(name);
}

/** A tsyringe container whose registrations and lookups are checked against the token's type. */
export class Container {
  private readonly registry = rootContainer.createChildContainer();

  registerValue<Service>(token: Token<Service>, value: NoInfer<Service>): void {
    this.registry.register(token, { useValue: value });
  }

  registerSingleton<Service>(token: Token<Service>, createService: () => NoInfer<Service>): void {
    this.registry.register(token, { useFactory: instanceCachingFactory(createService) });
  }

  resolve<Service>(token: Token<Service>): Service {
    return this.registry.resolve<Service>(token);
  }
}

export type Unsubscribe = () => void;

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
