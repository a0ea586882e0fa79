// The functions' entry point on the emulator.
import './stack/disableMetadataProbe';

export * from '../functions';
