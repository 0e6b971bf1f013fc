import { loadMemberFiles } from './combinedFiles';

loadMemberFiles(__filename);
