import type { ServerCheck, StockFirmwareProblem, TaskFailure } from '@sdc/contracts';
import type { ProbeFailure } from './probe-endpoint';

/** The last sixth of a certificate's lifetime, by when any automatic renewal has run. */
const EXPIRY_WARNING_RATIO = 1 / 6;

/** What is known about the address that nodes connect to. */
export interface EndpointFacts {
  host: string;
  port: number;
  problems: StockFirmwareProblem[];
  /** Null if the probe succeeded, or was omitted for a loopback host. */
  probeFailure: ProbeFailure | null;
  certificate: { remainingDays: number; lifetimeDays: number };
  /** Null without ACME_EMAIL. */
  acme: { failure: TaskFailure | null } | null;
}

export type CheckOutcome = Omit<ServerCheck, 'id'>;

function isNameUnresolved({ probeFailure }: EndpointFacts): boolean {
  return probeFailure?.reason.startsWith('getaddrinfo') ?? false;
}

export function checkAddress(facts: EndpointFacts): CheckOutcome {
  const { host: result, problems } = facts;
  if (problems.includes('host_is_loopback')) {
    return {
      status: 'blocking',
      result,
      cause: 'This address works only on the server itself.',
      nextStep: "Put your server's own name into .env, as in this example, and restart it.",
      settings: ['PUBLIC_URL=https://devices.example.com'],
    };
  }
  if (isNameUnresolved(facts)) {
    const nextStep = "Add a DNS record that points this name to the server's IP address.";
    return { status: 'blocking', result, cause: "The name can't be found.", nextStep };
  }
  const cause = 'Keep this address: boards remember it until they are reflashed.';
  return { status: 'ready', result, cause };
}

function describeCertificateRemedy({ acme }: EndpointFacts) {
  if (acme)
    return {
      nextStep:
        acme.failure?.remedy ?? 'The server orders one by itself. Check again in a few minutes.',
    };
  return {
    nextStep:
      "For a free certificate from Let's Encrypt, put your e-mail address into .env, remove any TLS_CERT_FILE and TLS_KEY_FILE, and restart the server.",
    settings: ['ACME_EMAIL=you@example.com'],
  };
}

export function checkCertificate(facts: EndpointFacts): CheckOutcome {
  const { host, problems, acme } = facts;
  const { remainingDays, lifetimeDays } = facts.certificate;
  const describeProblem = (status: ServerCheck['status'], result: string, cause: string) => ({
    status,
    result,
    cause: acme?.failure ? `Ordering a new one failed: ${acme.failure.cause}` : cause,
    ...describeCertificateRemedy(facts),
  });

  if (remainingDays < 0)
    return describeProblem('blocking', 'Expired', 'Boards and browsers refuse it.');
  if (problems.includes('certificate_not_trusted')) {
    const cause =
      'Unmodified firmware accepts only a full chain from a common certificate authority.';
    return describeProblem('blocking', 'Not trusted by boards', cause);
  }
  if (problems.includes('certificate_host_mismatch')) {
    return describeProblem('blocking', 'Issued for another name', `It doesn't cover ${host}.`);
  }
  const dayCount = Math.round(remainingDays);
  const validity = `Valid for ${dayCount} more ${dayCount === 1 ? 'day' : 'days'}`;
  if (acme?.failure || remainingDays < lifetimeDays * EXPIRY_WARNING_RATIO) {
    return describeProblem('warning', validity, "It hasn't been renewed yet.");
  }
  return { status: 'ready', result: 'Trusted by boards and browsers', cause: `${validity}.` };
}

export function checkPort(facts: EndpointFacts): CheckOutcome {
  const { port, problems, probeFailure } = facts;
  if (problems.includes('port_not_443')) {
    return {
      status: 'blocking',
      result: `The server expects boards on port ${port}`,
      cause: 'Unmodified firmware uses only port 443.',
      nextStep:
        'Add this setting to .env and restart the server. Then allow port 443 in your firewall.',
      settings: ['HTTPS_PORT=443'],
    };
  }
  if (problems.includes('host_is_loopback') || isNameUnresolved(facts)) {
    const cause = "The address doesn't work yet.";
    return { status: 'warning', result: 'Not checked', cause, nextStep: 'Fix the address first.' };
  }
  if (probeFailure?.step === 'tcp') {
    return {
      status: 'blocking',
      result: 'Nothing answers on port 443',
      cause: `The server couldn't reach its own address (${probeFailure.reason}).`,
      nextStep:
        'Allow port 443 in your firewall and forward it in your router. Some routers block only this test from inside: then try the address from outside your network.',
    };
  }
  if (probeFailure) {
    return {
      status: 'blocking',
      result: 'Something else answers on port 443',
      cause: `It didn't accept a test board (${probeFailure.reason}).`,
      nextStep: 'Lead port 443 to this server. A proxy must pass it through without decrypting it.',
    };
  }
  const cause = 'The server connected to its own address the way a board does.';
  return { status: 'ready', result: 'Accepts boards', cause };
}
