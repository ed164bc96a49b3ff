module.exports = {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'backoffice/main.ts',
        'backoffice/vite.config.mts',
        'benchmarks/app/{page/main.tsx,vite.config.mts}',
        'benchmarks/suites/*.ts',
        'benchmarks/chart/jest.config.js',
        'benchmarks/indicators/timeIndicators.ts',
        'dev/preview/previewControls.ts',
        'tests/support/jest/*',
        'dev/{backoffice,panel,preview}/main.tsx',
        'dev/phone/index.ts',
        'dev/server/functionsEntry.ts',
        'dev/vite.config.mts',
        'tests/{browser,screenshots}/**/*.{spec,config}.ts',
        'tests/faults/runFaults.ts',
        'benchmarks/runBenchmarks.ts',
        'tests/project/querySamples/*.ts',
        '**/*.test.{ts,tsx}',
      ],
      ignoreDependencies: [
        // Named only inside the Jest and Vite configurations.
        '@babel/preset-env',
        '@babel/preset-typescript',
        'react-native-web',
        // Installed by the functions workspace.
        'firebase-admin',
        'firebase-functions',
        'nodemailer',
        // Installed by benchmarks/package.json.
        '@ixjb94/indicators',
        'react-native-wagmi-charts',
        // How knip misreads a @jest-environment path.
        /^vitest-environment-/,
      ],
    },
    functions: { entry: ['src/index.ts', 'src/**/*.test.ts'] },
  },
};
