export type MessageKind =
  | 'config'
  | 'report'
  | 'bootReport'
  | 'alert'
  | 'mapping'
  | 'timeSeries'
  | 'updateFetch'
  | 'updateStatus'
  | 'ignored';

const WRITE_SUFFIX = 'params/remote';
/** Firmware built with AWS basic ingest puts this and a rule name before each published topic. */
const RULE_PREFIX = '$aws/rules/';
const GROUP_REPORT_SUFFIX_PATTERN = /^params\/local\/[^/]+$/;
const SUBSCRIPTION_SUFFIX_PATTERN = /^(params\/remote(\/[^/+#]+)?|to-node|otaurl)$/;

const KIND_BY_SUFFIX = new Map<string, MessageKind>([
  ['config', 'config'],
  ['params/local', 'report'],
  ['params/local/init', 'bootReport'],
  ['alert', 'alert'],
  ['user/mapping', 'mapping'],
  ['tsdata', 'timeSeries'],
  ['simple_tsdata', 'timeSeries'],
  ['otafetch', 'updateFetch'],
  ['otastatus', 'updateStatus'],
]);

/** The topics that one node may use. */
export class NodeTopics {
  readonly writeTopic: string;
  private readonly prefix: string;

  constructor(nodeId: string) {
    this.prefix = `node/${nodeId}/`;
    this.writeTopic = this.prefix + WRITE_SUFFIX;
  }

  get offerTopic(): string {
    return `${this.prefix}otaurl`;
  }

  /**
   * Returns null for a topic that the node may not publish to. Its other topics without a meaning
   * here are `ignored`, because a refusal would disconnect firmware with optional features.
   */
  getMessageKind(topic: string): MessageKind | null {
    const startIndex = topic.startsWith(RULE_PREFIX)
      ? topic.indexOf('/', RULE_PREFIX.length) + 1
      : 0;
    if (!topic.startsWith(this.prefix, startIndex)) return null;
    const suffix = topic.slice(startIndex + this.prefix.length);
    const kind = KIND_BY_SUFFIX.get(suffix);
    if (kind !== undefined) return kind;
    if (GROUP_REPORT_SUFFIX_PATTERN.test(suffix)) return 'report';
    return SUBSCRIPTION_SUFFIX_PATTERN.test(suffix) ? null : 'ignored';
  }

  canSubscribe(topicFilter: string): boolean {
    return (
      topicFilter.startsWith(this.prefix) &&
      SUBSCRIPTION_SUFFIX_PATTERN.test(topicFilter.slice(this.prefix.length))
    );
  }
}
