import {
  parseOrRefuse,
  Refusal,
  resetConfirmSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
  type SignedIn,
  type User,
} from '@bonsai/domain';
import { SessionExpired, Unreachable, type Api, type TokenKeeper } from './api';
import { MemoryAccount } from './memory-account';

interface Member {
  user: User;
  password: string;
  resetCode?: string | undefined;
  account: MemoryAccount;
}

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value)) as Value;

/** The server's stand-in for tests. It runs the same rules, and can go offline or fail. */
export class MemoryServer {
  offline = false;
  /** Calls of these names reject with the given error, until they are taken out again. */
  readonly failing = new Map<keyof Api, Error>();
  private readonly members = new Map<string, Member>();
  private readonly sessions = new Map<string, Member>();
  private readonly epoch: string;

  constructor(private readonly newId: () => string) {
    this.epoch = newId();
  }

  resetCodeOf(email: string): string | undefined {
    return this.members.get(email)?.resetCode;
  }

  endSessions(email: string): void {
    for (const [token, { user }] of this.sessions) {
      if (user.email === email) this.sessions.delete(token);
    }
  }

  connect(tokens: TokenKeeper): Api {
    const call = async <Result>(name: keyof Api, run: () => Result | Promise<Result>) => {
      const failure = this.offline ? new Unreachable() : this.failing.get(name);
      if (failure) throw failure;
      return run();
    };
    const signed = <Result>(name: keyof Api, run: (member: Member) => Result | Promise<Result>) =>
      call(name, async () => {
        const member = this.sessions.get((await tokens.read())?.accessToken ?? '');
        if (!member) throw new SessionExpired();
        return run(member);
      });

    return {
      isHealthy: () => Promise.resolve(!this.offline),
      serverId: () => call('serverId', () => this.epoch),
      signUp: (body) => call('signUp', () => this.signUp(body)),
      signIn: (body) => call('signIn', () => this.signIn(body)),
      signOut: (token) => call('signOut', () => void this.sessions.delete(token)),
      requestReset: (email) => call('requestReset', () => this.requestReset({ email })),
      confirmReset: (body) => call('confirmReset', () => this.confirmReset(body)),
      deleteAccount: () =>
        signed('deleteAccount', ({ user }) => {
          this.endSessions(user.email);
          this.members.delete(user.email);
        }),
      sendBatch: (batch) => signed('sendBatch', ({ account }) => account.write(overTheWire(batch))),
      sync: (query) => signed('sync', ({ account }) => overTheWire(account.changes(query))),
      uploadPhoto: (id, file) => signed('uploadPhoto', ({ account }) => account.addFile(id, file)),
      fetchExport: (download) => signed('fetchExport', () => download('/export', {})),
      fetchPhoto: (storagePath) =>
        signed('fetchPhoto', async ({ account }) => {
          const file = account.file(storagePath);
          return new Uint8Array('uri' in file ? [] : await file.arrayBuffer());
        }),
    };
  }

  private signUp(body: unknown): SignedIn {
    const { email, password } = parseOrRefuse(signUpSchema, body);
    if (this.members.has(email)) throw new Refusal(409, 'email', 'This e-mail has an account');
    const user = { uid: this.newId(), email, createdAt: new Date(0).toISOString() };
    this.members.set(email, { user, password, account: new MemoryAccount(this.epoch) });
    return this.signIn(body);
  }

  private signIn(body: unknown): SignedIn {
    const { email, password } = parseOrRefuse(signInSchema, body);
    const member = this.members.get(email);
    if (member?.password !== password)
      throw new Refusal(400, 'password', 'Wrong e-mail or password');
    const token = this.newId();
    this.sessions.set(token, member);
    return { accessToken: token, refreshToken: token, user: member.user };
  }

  private requestReset(body: unknown): void {
    const member = this.members.get(parseOrRefuse(resetRequestSchema, body).email);
    if (member) member.resetCode = this.newId().slice(0, 8).toUpperCase();
  }

  private confirmReset(body: unknown): void {
    const { email, code, password } = parseOrRefuse(resetConfirmSchema, body);
    const member = this.members.get(email);
    if (member?.resetCode !== code) throw new Refusal(400, 'code', 'This code is wrong or too old');
    Object.assign(member, { password, resetCode: undefined });
    this.endSessions(email);
  }
}
