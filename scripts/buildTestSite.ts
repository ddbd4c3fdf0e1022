import {buildTestSite} from '@scripts/lib/testSite';

buildTestSite();
