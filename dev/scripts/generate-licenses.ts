import { writeFileSync } from 'node:fs';

import { listBundledSources } from '../release/bundle-sources';
import { collectLicenses, LICENSES_PATH } from '../release/collect-licenses';

const licenses = collectLicenses(listBundledSources());
writeFileSync(LICENSES_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.length} licences to ${LICENSES_PATH}`);
