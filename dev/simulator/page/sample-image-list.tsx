import { mdiChip, mdiDownload } from '@mdi/js';
import { SAMPLE_IMAGE_PATH } from '../http/simulator-contract';
import { SAMPLE_IMAGES } from '../update/sample-images';
import { Icon } from './controls';

export function SampleImageList() {
  return (
    <section className="panel">
      <h2>Sample firmware</h2>
      <p className="caption">For simulated boards only.</p>
      <ul className="networks">
        {SAMPLE_IMAGES.map(({ fileName, description }) => (
          <li key={fileName}>
            <Icon path={mdiChip} />
            <div>
              <strong>{fileName}</strong>
              <p className="caption">{description}</p>
            </div>
            <a
              className="icon-button"
              href={`${SAMPLE_IMAGE_PATH}/${fileName}`}
              aria-label={`Download ${fileName}`}
              download
            >
              <Icon path={mdiDownload} />
            </a>
          </li>
        ))}
      </ul>
    </section>
  );
}
