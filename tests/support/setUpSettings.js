import { demoSettings } from '../../scripts/lib/localSupabase';
import { local } from './local';

// Overrides whatever project the settings name.
Object.assign(process.env, demoSettings(local));
