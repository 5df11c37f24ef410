import type { SqlJsBackend } from './openSqlJsStore';

export interface WriteFault {
  /** The position of the failing write among all file and database writes, from 0. */
  writeIndex: number;
  /** An error fails one write. A crash also fails every later write, so that no clean-up can run. */
  kind: 'error' | 'crash';
}

export interface FaultInjector extends SqlJsBackend {
  /** Also restarts the write count. Null lets every write succeed. */
  setFault(fault: WriteFault | null): void;
  getWriteCount(): number;
}

export function createFaultInjector({ database, files }: SqlJsBackend): FaultInjector {
  let activeFault: WriteFault | null = null;
  let writeCount = 0;

  async function runWrite(write: () => Promise<void>, writePartially?: () => Promise<void>): Promise<void> {
    const writeIndex = writeCount++;
    if (activeFault?.writeIndex === writeIndex) {
      await writePartially?.();
      throw new Error(`Injected failure at writeIndex ${writeIndex}`);
    }
    if (activeFault?.kind === 'crash' && writeIndex > activeFault.writeIndex) {
      throw new Error(`Injected crash before writeIndex ${writeIndex}`);
    }
    await write();
  }

  return {
    database: {
      ...database,
      runScript: (sql) => runWrite(() => database.runScript(sql)),
      runStatement: (sql, parameters) => runWrite(() => database.runStatement(sql, parameters)),
    },
    files: {
      ...files,
      writeFile: (path, content) =>
        runWrite(
          () => files.writeFile(path, content),
          () => files.writeFile(path, content.slice(0, content.length / 2)),
        ),
      deleteFile: (path) => runWrite(() => files.deleteFile(path)),
      deleteDirectory: (path) => runWrite(() => files.deleteDirectory(path)),
    },
    setFault(fault) {
      activeFault = fault;
      writeCount = 0;
    },
    getWriteCount: () => writeCount,
  };
}
