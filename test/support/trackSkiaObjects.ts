import { jest } from '@jest/globals';

import { getSkia } from './skia';

type Method = (...parameters: unknown[]) => unknown;
type MethodOwner = Record<string, Method>;

interface SkiaObject {
  __typename__: string;
  dispose(): void;
}

/** The methods with which one Skia object creates another. */
const CREATING_METHOD_PATTERN = /^(make|finish|build|detach|copy)/;

function isSkiaObject(value: unknown): value is SkiaObject {
  return typeof value === 'object' && value !== null && '__typename__' in value;
}

function listMethodNames(owner: object): string[] {
  const names = [owner, Object.getPrototypeOf(owner)].flatMap(Object.getOwnPropertyNames);
  return names.filter((name) => !(name in {}) && typeof Reflect.get(owner, name) === 'function');
}

/**
 * Tracks the Skia objects of every kind that are created from now on and not yet disposed.
 * The tracking ends with the test.
 */
export function trackSkiaObjects() {
  const liveObjects = new Set<SkiaObject>();

  function createTrackingMethod(owner: object, name: string): Method {
    const method: Method = Reflect.get(owner, name);
    return (...parameters) => {
      const result = method.apply(owner, parameters);
      if (isSkiaObject(result) && result !== owner) trackObject(result);
      return result;
    };
  }

  function trackObject(object: SkiaObject): void {
    const dispose = object.dispose.bind(object);
    object.dispose = () => {
      liveObjects.delete(object);
      dispose();
    };
    liveObjects.add(object);
    for (const name of listMethodNames(object)) {
      if (!CREATING_METHOD_PATTERN.test(name)) continue;
      Reflect.set(object, name, createTrackingMethod(object, name));
    }
  }

  const factories = Object.values(getSkia()).filter((value) => typeof value === 'object');
  for (const factory of [getSkia(), ...factories]) {
    for (const name of listMethodNames(factory)) {
      const trackingMethod = createTrackingMethod(factory, name);
      jest.spyOn(factory as unknown as MethodOwner, name).mockImplementation(trackingMethod);
    }
  }

  /** Returns the type name of each live object, such as `Paint`. */
  return { listLiveObjects: () => [...liveObjects].map((object) => object.__typename__) };
}
