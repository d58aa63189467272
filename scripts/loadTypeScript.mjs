// For `node --import`. Unlike `--import tsx`, it reaches worker threads on Node 20.
import { register } from 'tsx/esm/api';

register();
