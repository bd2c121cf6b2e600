import { mdiOpenInNew } from '@mdi/js';
import { AddBoardsForm } from './add-boards-form';
import { BoardCard } from './board-card';
import { useBoards } from './board-queries';
import { CopyButton, Icon } from './controls';
import { NetworkList } from './network-list';
import { SampleImageList } from './sample-image-list';

export function SimulatorPage() {
  const { data: boards = [], isError, isSuccess } = useBoards();
  const readyBoards = boards.filter(({ status }) => status === 'provisioning');
  const onlineCount = boards.filter(({ status }) => status === 'online').length;

  return (
    <div className="page">
      <header>
        <div>
          <h1>Board simulator</h1>
          <p className="caption">
            {readyBoards.length} ready for setup · {onlineCount} online
          </p>
        </div>
        {readyBoards.length > 0 && (
          <CopyButton
            label="Copy payload list"
            text={readyBoards.map(({ qrPayload }) => qrPayload).join('\n')}
          />
        )}
        <a className="button filled" href="/" target="_blank">
          <Icon path={mdiOpenInNew} />
          Open the app
        </a>
      </header>
      <aside>
        <NetworkList />
        <AddBoardsForm />
        <SampleImageList />
      </aside>
      <main>
        <h2 className="visually-hidden">Boards</h2>
        {isError && (
          <p role="alert">
            The simulator is not running. Start it with <code>npm run dev</code>.
          </p>
        )}
        {isSuccess && boards.length === 0 && (
          <p className="panel">No boards yet. Add one to get its QR code.</p>
        )}
        <div className="boards">
          {boards.map((board) => (
            <BoardCard key={board.name} board={board} />
          ))}
        </div>
      </main>
    </div>
  );
}
