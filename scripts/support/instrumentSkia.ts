import type { SkiaModule } from '@/drawing/skiaModule';

export interface SkiaCounts {
  callCount: number;
  createdCount: number;
  disposedCount: number;
}

/** Each object of the CanvasKit backend that is a host object on a phone has a `CanvasKit` property. */
function isHostObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null && 'CanvasKit' in value;
}

/** Returns a copy of a CanvasKit-backed `skia` that updates `counts` on every call to it or to its objects. */
export function instrumentSkia(skia: SkiaModule): { skia: SkiaModule; counts: Readonly<SkiaCounts> } {
  const counts = { callCount: 0, createdCount: 0, disposedCount: 0 };

  function wrapObject<Target extends object>(object: Target): Target {
    return new Proxy(object, {
      get(target, propertyName) {
        const property: unknown = Reflect.get(target, propertyName);
        if (isHostObject(property)) return wrapObject(property);
        if (typeof property !== 'function') return property;
        return (...callArguments: unknown[]) => {
          counts.callCount++;
          if (propertyName === 'dispose') counts.disposedCount++;
          const result: unknown = property.apply(target, callArguments);
          if (!isHostObject(result)) return result;
          counts.createdCount++;
          return wrapObject(result);
        };
      },
    });
  }

  return { skia: { ...skia, Skia: wrapObject(skia.Skia) }, counts };
}
