// Fails unless each exported phone bundle holds every adapter and nothing from dev/ or test/.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');

for (const platform of ['ios', 'android']) {
    const directory = `dist/_expo/static/js/${platform}`;
    const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8'));
    const missingAdapters = readdirSync('src/api').filter((name) => !sources.includes(`/src/api/${name}`));
    assert.deepEqual(missingAdapters, [], `The ${platform} bundle lacks adapters: ${missingAdapters}`);
    const devSources = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
    assert.deepEqual(devSources, [], `The ${platform} bundle has development code: ${devSources}`);
    console.log(`${platform}: ${sources.length} modules, every adapter, no development code`);
}
