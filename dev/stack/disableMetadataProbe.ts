// Import this before any Google library. Without it they probe the cloud
// metadata address, even for a demo project.
process.env.METADATA_SERVER_DETECTION = 'none';
