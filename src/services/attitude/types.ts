import type {Attitude} from '@/model/panorama/attitude';

export interface AttitudeSensor {
  /** Call it from a press. False where there is no sensor, or leave is refused. */
  ask(): Promise<boolean>;
  /** Returns the way to stop. */
  watch(listener: (attitude: Attitude) => void): () => void;
}
