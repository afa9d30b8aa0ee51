import { backupScenes } from './backupScenes';
import { detailScenes } from './detailScenes';
import { exportScenes } from './exportScenes';
import { formScenes } from './formScenes';
import { listScenes } from './listScenes';
import { proScenes } from './proScenes';

/** Every screen and state: a name, and the steps that lead a fresh browser there. */
export const SCENES = {
  ...listScenes,
  ...detailScenes,
  ...formScenes,
  ...exportScenes,
  ...proScenes,
  ...backupScenes,
};
