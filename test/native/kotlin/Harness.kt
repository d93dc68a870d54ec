// Serves the Kotlin core to coreProcess.js, which describes the line protocol.
import expo.modules.macstream.core.Addresses
import expo.modules.macstream.core.PacketOpener
import expo.modules.macstream.core.PacketRing
import expo.modules.macstream.core.SampleRing
import expo.modules.macstream.core.TcpAcceptor
import expo.modules.macstream.core.TcpConnection
import expo.modules.macstream.core.UdpReceiver
import java.io.RandomAccessFile
import java.nio.ByteBuffer
import java.nio.ShortBuffer
import java.nio.channels.FileChannel
import java.util.Base64

class Flow(val ring: PacketRing, val opener: PacketOpener, val receiver: UdpReceiver)

val sockets = HashMap<String, TcpConnection>()
val acceptors = HashMap<String, TcpAcceptor>()
val flows = HashMap<String, Flow>()
val sampleRings = HashMap<String, SampleRing>()

fun decode(text: String): ByteArray = Base64.getDecoder().decode(text)

fun encode(bytes: ByteArray): String = Base64.getEncoder().encodeToString(bytes)

fun report(id: String, event: String) = System.err.println("event $id $event")

fun socket(id: String) = sockets.getOrPut(id) {
  TcpConnection(
    object : TcpConnection.Listener {
      override fun onOpen(localAddress: String, peerAddress: String) = report(id, "open $localAddress $peerAddress")

      override fun onData(bytes: ByteBuffer) = report(
        id,
        "data ${encode(ByteArray(bytes.remaining()).also(bytes::get))}",
      )

      override fun onClosed(reason: String) = report(id, "closed $reason")
    },
  )
}

fun openFlow(words: List<String>): Flow {
  var files = 0
  val ring = PacketRing(words[4].toInt(), words[5].toInt()) { size ->
    RandomAccessFile("${words[6]}.${files++}", "rw").use {
      it.channel.map(FileChannel.MapMode.READ_WRITE, 0, size.toLong())
    }
  }
  val receiver = UdpReceiver(ring, words[0], words[1].toInt(), words[2], words[3].toInt()) { _, _ -> }
  return Flow(ring, PacketOpener(ring), receiver)
}

fun serveFlow(flow: Flow, command: String, id: String, words: List<String>): Any = when (command) {
  "startFlow" -> flow.receiver.start({}, { report(id, "packets") }, { report(id, "error $it") })
  "setKeys" -> flow.opener.setKeys(decode(words[0]), decode(words[1]))
  "poll" -> flow.ring.poll(words[0].toInt())
  "unprotect" -> flow.opener.unprotect(words[0].toInt())
  "send" -> flow.receiver.send(decode(words[0]))
  "stats" -> flow.receiver.stats().entries.joinToString(" ")
  "gathered" -> encode(flow.ring.gathered(words[0].toInt(), words[1].toInt()))
  "closeFlow" -> flow.receiver.close()
  else -> error("Unknown command $command")
}

fun serve(command: String, id: String, words: List<String>): Any = when (command) {
  "now" -> UdpReceiver.now()
  "resolve" -> Addresses.resolve(words.joinToString(" ")).joinToString(" ")
  "interfaces" -> Addresses.interfaces().joinToString(" ") { "${it["name"]},${it["address"]},${it["prefixLength"]}" }
  "connect" -> socket(id).connect(words[0], words[1].toInt()) { _, _ -> }
  "adopt" -> socket(id).adopt(acceptors.getValue(words[0]).take())
  "write" -> socket(id).write(decode(words[0]))
  "closeSocket" -> socket(id).close()
  "listen" -> TcpAcceptor(words[0].ifEmpty { null }).also { acceptors[id] = it }.port
  "startListener" -> acceptors.getValue(id).start { report(id, "connection") }
  "closeListener" -> acceptors.getValue(id).close()
  "openFlow" -> flows.set(id, openFlow(words))
  "openSamples" -> sampleRings.set(id, SampleRing(words[0].toInt()))
  "writeSamples" -> sampleRings.getValue(id).write(ShortBuffer.wrap(words.map { it.toShort() }.toShortArray()))
  "readSamples" -> ShortArray(2 * words[0].toInt()).also(sampleRings.getValue(id)::read).joinToString(" ")
  "countSamples" -> sampleRings.getValue(id).size()
  "clearSamples" -> sampleRings.getValue(id).clear()
  else -> serveFlow(flows.getValue(id), command, id, words)
}

fun main() {
  for (line in generateSequence(::readlnOrNull)) {
    val words = line.split(" ")
    println(runCatching { "ok ${serve(words[0], words[1], words.drop(2))}" }.getOrElse { "error $it" })
  }
}
