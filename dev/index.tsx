import './preview/launchParameters';

import { registerApp } from '@/bootstrap/registerApp';

import { startPreview } from './preview/startPreview';

void startPreview().then(registerApp);
